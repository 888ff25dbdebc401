import { mdiCloudCheckOutline, mdiMicrophoneOutline } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet, Text as NestedText, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { dateInWords } from "@/src/lib/dateWords";
import { excerpt, headingOf } from "@/src/lib/journal/draft";
import { moodName } from "@/src/lib/journal/moods";
import { passageOf, type Passage } from "@/src/lib/journal/search";
import {
  selectIsConflictCopy,
  type Entry,
} from "@/src/store/journal/selectors";
import Icon from "@/src/ui/Icon";
import { layout } from "@/src/ui/styles/layout";

import MoodFace from "./MoodFace";
import MemberText from "../common/MemberText";
import MutedText from "../common/MutedText";
import SyncStatus, { STATUS_WORDS } from "../records/SyncStatus";

const COPY = "Conflict copy";

/** A passage with its match marked. It goes inside other text, and takes that text's look. */
function FoundPassage({ before, match, after }: Passage): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {before}
      <NestedText
        style={{
          backgroundColor: colors.primaryContainer,
          color: colors.onPrimaryContainer,
        }}
      >
        {match}
      </NestedText>
      {after}
    </>
  );
}

interface Props {
  entry: Entry;
  /** What is being searched for. The row shows the passage that holds it. */
  query: string;
  onOpen(id: string): void;
}

function EntryRow({ entry, query, onOpen }: Props): ReactElement {
  const { colors } = useTheme();
  const { id, title, body, mood, hasVoice, status } = entry;
  const isCopy = useAppSelector((state) => selectIsConflictCopy(state, entry));
  const heading = headingOf(entry);
  const preview = title.trim() && excerpt(body);
  const passage = passageOf(entry, query);
  const found = passage ? <FoundPassage {...passage} /> : undefined;
  // An untitled entry is headed by its first words, so a match among them is marked there.
  const foundInHeading = !title.trim() && !passage?.before.startsWith("…");
  const date = dateInWords(entry.localDate);
  const label = [
    heading,
    passage &&
      !foundInHeading &&
      passage.before + passage.match + passage.after,
    isCopy && COPY,
    date,
    mood !== null && `mood ${moodName(mood)}`,
    hasVoice && "voice note",
    STATUS_WORDS[status],
  ].filter(Boolean);

  return (
    <TouchableRipple
      role="button"
      aria-label={label.join(", ")}
      borderless
      onPress={() => onOpen(id)}
      style={[styles.row, { backgroundColor: colors.elevation.level2 }]}
    >
      <View style={styles.content}>
        <View style={styles.top}>
          <MemberText
            text={heading}
            variant="titleMedium"
            numberOfLines={2}
            style={layout.fill}
          >
            {foundInHeading ? found : undefined}
          </MemberText>
          {hasVoice && (
            <Icon
              name={mdiMicrophoneOutline}
              size={22}
              color={colors.primary}
            />
          )}
          {mood !== null && (
            <MoodFace mood={mood} size={24} color={colors.primary} />
          )}
        </View>
        {isCopy && (
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {COPY}
          </Text>
        )}
        {(preview !== "" || (found && !foundInHeading)) && (
          <MemberText muted text={excerpt(body)} numberOfLines={found ? 2 : 1}>
            {found}
          </MemberText>
        )}
        <View style={[layout.row, styles.bottom]}>
          <MutedText variant="bodySmall">{date}</MutedText>
          {status === "synced" ? (
            <Icon
              name={mdiCloudCheckOutline}
              size={16}
              color={colors.onSurfaceVariant}
            />
          ) : (
            <SyncStatus status={status} />
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({
  row: { borderRadius: 12, marginBottom: 8 },
  content: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 },
  top: { flexDirection: "row", gap: 8 },
  bottom: { justifyContent: "space-between", rowGap: 0 },
});
