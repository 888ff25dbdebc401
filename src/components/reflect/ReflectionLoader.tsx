import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { useEditor } from "@/src/hooks/useEditor";

import ErrorText from "../common/ErrorText";
import Page from "../common/Page";
import ReflectionForm from "./ReflectionForm";

/** Opens the reflection with this id, or a new one without. */
export default function ReflectionLoader({
  id,
}: {
  id?: string;
}): ReactElement {
  const { editor, error } = useEditor(id);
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
