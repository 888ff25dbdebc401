/** Only Android's Health Connect asks the app to show its privacy policy. */
export default function PrivacyOnRequest(): null {
  return null;
}
