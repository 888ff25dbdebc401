import type { ReactElement } from "react";

import Doorway from "@/src/components/account/Doorway";
import Action from "@/src/components/common/Action";
import Panel from "@/src/components/common/Panel";
import LockSetupForm from "@/src/components/lock/LockSetupForm";
import { useAppDispatch } from "@/src/hooks/useStore";
import { setupOfferChanged } from "@/src/store/slices/lockSlice";

export default function LockSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Doorway
      title="Keep your journal private"
      words="Lock the app on this device. You can change this later in Settings."
      reservedHeight={600}
    >
      <Panel>
        <LockSetupForm />
      </Panel>
      <Action mode="text" onPress={() => dispatch(setupOfferChanged(false))}>
        Skip
      </Action>
    </Doorway>
  );
}
