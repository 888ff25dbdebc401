import type { ReactElement } from "react";

import EntryLayout from "@/src/components/account/EntryLayout";
import Button from "@/src/components/common/Button";
import Panel from "@/src/components/common/Panel";
import LockSetupForm from "@/src/components/lock/LockSetupForm";
import { useAppDispatch } from "@/src/hooks/useStore";
import { setupOfferChanged } from "@/src/store/slices/lockSlice";

export default function LockSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <EntryLayout
      title="Keep your journal private"
      words="Lock the app on this device. You can change this later in Settings."
    >
      <Panel>
        <LockSetupForm />
      </Panel>
      <Button mode="text" onPress={() => dispatch(setupOfferChanged(false))}>
        Skip
      </Button>
    </EntryLayout>
  );
}
