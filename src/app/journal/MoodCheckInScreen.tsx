import { useLayoutEffect, useState, type ReactElement } from "react";

import ErrorText from "@/src/components/common/ErrorText";
import Page from "@/src/components/common/Page";
import CheckInForm from "@/src/components/journal/CheckInForm";
import { useAppSelector } from "@/src/hooks/useStore";
import { selectMoods } from "@/src/store/records/selectors";

import type { ScreenProps } from "../navigation/routes";

/** Edits the check-in whose id it is given, or makes a new one without. */
export default function MoodCheckInScreen({
  route,
  navigation,
}: ScreenProps<"MoodCheckIn">): ReactElement {
  const { id, mood } = route.params ?? {};
  const stored = useAppSelector((state) =>
    id ? selectMoods(state).find((each) => each.id === id) : undefined,
  );
  const [missing] = useState(id !== undefined && !stored);
  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: "Edit check-in" });
  }, [id, navigation]);

  if (!missing) return <CheckInForm stored={stored} mood={mood} />;
  return (
    <Page>
      <ErrorText>This check-in has been deleted.</ErrorText>
    </Page>
  );
}
