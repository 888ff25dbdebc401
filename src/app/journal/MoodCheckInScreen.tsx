import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";

import ErrorText from "@/src/components/common/ErrorText";
import Page from "@/src/components/common/Page";
import CheckInForm from "@/src/components/journal/CheckInForm";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectCheckIn } from "@/src/store/journal/selectors";
import { refreshRecords } from "@/src/store/records/thunks";

import type { ScreenProps } from "../navigation/routes";

/** Edits the check-in whose id it is given, or makes a new one without. */
export default function MoodCheckInScreen({
  route,
  navigation,
}: ScreenProps<"MoodCheckIn">): ReactElement {
  const { id, mood } = route.params ?? {};
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => selectCheckIn(state, id));
  const [missing] = useState(id !== undefined && !stored);
  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: "Edit check-in" });
  }, [id, navigation]);
  useEffect(() => {
    if (id) void dispatch(refreshRecords());
  }, [id, dispatch]);

  if (!missing) return <CheckInForm stored={stored} mood={mood} />;
  return (
    <Page>
      <ErrorText>This check-in has been deleted.</ErrorText>
    </Page>
  );
}
