import type { Context } from "../context";
import type { Api } from "../http/api";

/** The files by which iOS and Android learn which apps may use this domain's passkeys. */
export function associationRoutes(api: Api, { config }: Context): void {
  const { appleAppIds, android } = config;

  api.get(
    "/.well-known/apple-app-site-association",
    { schema: { summary: "The iOS apps that may use passkeys" } },
    async () => ({ webcredentials: { apps: appleAppIds } }),
  );

  const statements = android && [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: android.packageName,
        sha256_cert_fingerprints: android.fingerprints,
      },
    },
  ];
  api.get(
    "/.well-known/assetlinks.json",
    { schema: { summary: "The Android app that may use passkeys" } },
    async () => statements ?? [],
  );
}
