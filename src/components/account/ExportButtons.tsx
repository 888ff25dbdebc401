import { mdiFolderZipOutline, mdiTrayArrowDown } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import { selectMayHaveRecordings } from "@/src/store/journal/selectors";
import { layout } from "@/src/ui/styles/layout";

import type { Exporter } from "./useExport";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import MutedText from "../common/MutedText";

interface Props {
  exporter: Exporter;
  /** Offers only the export that holds everything. */
  onlyWhole?: boolean;
}

export default function ExportButtons({
  exporter,
  onlyWhole,
}: Props): ReactElement {
  const { running, progress, exported } = exporter;
  const offerZip = useAppSelector(selectMayHaveRecordings);
  const offerJson = !(offerZip && onlyWhole);
  return (
    <>
      {offerJson && (
        <Button
          icon={mdiTrayArrowDown}
          busy={running === "json"}
          onPress={() => exporter.start("json")}
        >
          Export my data
        </Button>
      )}
      {offerZip && (
        <Button
          icon={mdiFolderZipOutline}
          busy={running === "zip"}
          onPress={() => exporter.start("zip")}
        >
          Export with voice notes
        </Button>
      )}
      {offerJson && offerZip && (
        <MutedText variant="bodySmall">
          The first is one JSON file, with no audio. The second is a ZIP of that
          file and your recordings.
        </MutedText>
      )}
      {running && (
        <View style={layout.row}>
          <MutedText style={layout.fill}>
            {progress
              ? `Adding voice note ${progress.done + 1} of ${progress.total}…`
              : "Gathering your data…"}
          </MutedText>
          <Button mode="text" label="Stop export" onPress={exporter.cancel}>
            Stop
          </Button>
        </View>
      )}
      {exported && (
        <MutedText aria-live="polite">
          {`Exported as ${exported.name}. Check that you have the file.`}
        </MutedText>
      )}
      {exported && exported.missing > 0 && (
        <ErrorText>
          {`The ZIP lacks ${countOf(exported.missing, "voice note")} that neither this device nor the server has. Sync the device that you recorded on, then export again.`}
        </ErrorText>
      )}
      <ErrorText>{exporter.error}</ErrorText>
    </>
  );
}
