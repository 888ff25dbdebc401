import { mdiMagnify, mdiNotebookOutline, mdiPlus } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import Button from "@/src/components/common/Button";
import Page from "@/src/components/common/Page";
import EmptyState from "@/src/components/reflect/EmptyState";
import EntryRow from "@/src/components/reflect/EntryRow";
import { NewButton, SearchField } from "@/src/components/reflect/ListControls";
import DataBanners from "@/src/components/shell/DataBanners";
import { useDrafts } from "@/src/hooks/useDrafts";
import { useSearch } from "@/src/hooks/useSearch";
import { useAppSelector } from "@/src/hooks/useStore";
import type { Draft } from "@/src/lib/journal/draft";
import { selectEntries, type Entry } from "@/src/store/selectors/journal";
import { layout } from "@/src/ui/styles/layout";

const NO_DRAFTS: Draft[] = [];

export default function ReflectScreen(): ReactElement {
  const navigation = useNavigation();
  const drafts = useDrafts();
  const loaded = useAppSelector((state) => state.records.loaded) && drafts;
  const entries = useAppSelector((state) =>
    selectEntries(state, drafts ?? NO_DRAFTS),
  );
  const [query, setQuery] = useState("");
  const found = useSearch(entries, query);
  const open = useCallback(
    (id?: string) => navigation.navigate("ReflectionEditor", { id }),
    [navigation],
  );
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => <EntryRow entry={item} onOpen={open} />,
    [open],
  );

  if (loaded && entries.length === 0)
    return (
      <Page>
        <DataBanners />
        <EmptyState
          icon={mdiNotebookOutline}
          title="Your first reflection starts here"
          hint="Write a few lines, or say them aloud."
        >
          <Button mode="contained" icon={mdiPlus} onPress={open}>
            New
          </Button>
        </EmptyState>
      </Page>
    );

  const nothingFound = loaded ? (
    <EmptyState icon={mdiMagnify} title="No reflections match">
      <Button onPress={() => setQuery("")}>Clear search</Button>
    </EmptyState>
  ) : (
    <ActivityIndicator aria-label="Loading reflections" style={layout.fill} />
  );
  return (
    <View style={[layout.fill, layout.column]}>
      <View style={styles.top}>
        <DataBanners />
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={found}
        renderItem={renderEntry}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={nothingFound}
      />
      <NewButton onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: 20, paddingBottom: 12, gap: 8 },
  list: { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 88 },
});
