import { mdiFolderZipOutline, mdiTrayArrowDown } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Exporter } from "./useExport";
import { useHasRecordings } from "./useHasRecordings";
import { countOf } from "@/src/lib/words";
import { layout } from "@/src/ui/styles/layout";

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
  const { running, progress, missing } = exporter;
  const offerZip = useHasRecordings();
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
      {progress && (
        <View style={layout.row}>
          <MutedText style={layout.fill}>
            Adding voice note {progress.done + 1} of {progress.total}…
          </MutedText>
          <Button mode="text" label="Stop export" onPress={exporter.cancel}>
            Stop
          </Button>
        </View>
      )}
      {missing > 0 && (
        <ErrorText>
          {`The ZIP lacks ${countOf(missing, "voice note")} that neither this device nor the server has. Sync the device that you recorded on, then export again.`}
        </ErrorText>
      )}
      <ErrorText>{exporter.error}</ErrorText>
    </>
  );
}
