import type { ComponentProps, ReactElement } from "react";

import SettingRow from "./SettingRow";
import Toggle from "./Toggle";

type Props = Omit<ComponentProps<typeof SettingRow>, "children"> &
  Omit<ComponentProps<typeof Toggle>, "label">;

/** A setting that is on or off. */
export default function ToggleRow({
  value,
  onChange,
  ...row
}: Props): ReactElement {
  return (
    <SettingRow {...row}>
      <Toggle label={row.title} value={value} onChange={onChange} />
    </SettingRow>
  );
}
