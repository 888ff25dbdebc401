import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import Failure from "@/src/components/common/Failure";
import Footer from "@/src/components/common/Footer";
import MutedText from "@/src/components/common/MutedText";
import SoundBar from "@/src/components/sounds/SoundBar";
import TrackRow from "@/src/components/sounds/TrackRow";
import { CATEGORIES } from "@/src/constants/sounds";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { SOUND_CATEGORIES } from "@/src/lib/vocabulary";
import { refreshSounds } from "@/src/store/catalogue/thunks";
import { selectCurrentSound } from "@/src/store/sounds/selectors";
import { loadPlayer, readSoundCache } from "@/src/store/sounds/thunks";
import { layout } from "@/src/ui/styles/layout";

// This file is fetched soon after Home appears. Fetching the player's code with it lets the first tap on a sound play at once.
loadPlayer().catch(() => undefined);

/** Fills a tall screen, counting each category's header and footer. */
const FIRST_ROWS = 24;

export default function SoundsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const sounds = useAppSelector((state) => state.catalogue.sounds);
  const current = useAppSelector(selectCurrentSound);
  const reachable = useAppSelector((state) => state.sounds.reachable);
  const [fetching, setFetching] = useState(true);

  const refresh = useCallback(() => {
    setFetching(true);
    void dispatch(readSoundCache());
    void dispatch(refreshSounds()).then(() => setFetching(false));
  }, [dispatch]);
  useFocusEffect(refresh);

  const sections = useMemo(
    () =>
      SOUND_CATEGORIES.map((key) => ({
        key,
        data: sounds.filter(({ category }) => category === key),
      })).filter(({ data }) => data.length > 0),
    [sounds],
  );

  const empty = fetching ? (
    <MutedText variant="bodyLarge">Loading the sounds…</MutedText>
  ) : reachable ? (
    <MutedText variant="bodyLarge">This server has no sounds yet.</MutedText>
  ) : (
    <Failure
      message="The sounds couldn't be loaded. Check your connection."
      onRetry={refresh}
    />
  );

  return (
    <View style={layout.fill}>
      <SectionList
        sections={sections}
        initialNumToRender={FIRST_ROWS}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={
          sections.length > 0 ? (
            <MutedText>Each sound loops for as long as you like.</MutedText>
          ) : null
        }
        ListEmptyComponent={empty}
        renderItem={({ item }) => <TrackRow sound={item} />}
        renderSectionHeader={({ section: { key } }) => (
          <View style={[layout.row, styles.category]}>
            <Text role="heading" aria-level={2} variant="titleMedium">
              {CATEGORIES[key].name}
            </Text>
            <Icon
              source={CATEGORIES[key].icon}
              size={18}
              color={colors.primary}
            />
          </View>
        )}
      />
      {current && (
        <Footer>
          <SoundBar sound={current} />
        </Footer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: 20, paddingTop: 0 },
  category: { paddingTop: 16, paddingBottom: 4 },
});
