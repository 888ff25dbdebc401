import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import ErrorText from "@/src/components/common/ErrorText";
import Page from "@/src/components/common/Page";
import ReflectionForm from "@/src/components/journal/ReflectionForm";
import { useEditor } from "@/src/components/journal/useEditor";

import type { ScreenProps } from "../navigation/routes";

/** Opens the reflection whose id it is given, or a new one without. */
export default function ReflectionEditorScreen({
  route,
}: ScreenProps<"ReflectionEditor">): ReactElement {
  const { editor, error } = useEditor(route.params?.id);
  if (editor) return <ReflectionForm editor={editor} />;
  return (
    <Page>
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : (
        <ActivityIndicator aria-label="Opening the reflection" />
      )}
    </Page>
  );
}
