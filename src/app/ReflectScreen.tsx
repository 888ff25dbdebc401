import { mdiMagnify, mdiNotebookOutline, mdiPlus } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActivityIndicator, FAB } from "react-native-paper";

import Action from "@/src/components/common/Action";
import Field from "@/src/components/common/Field";
import Page from "@/src/components/common/Page";
import EmptyState from "@/src/components/reflect/EmptyState";
import EntryRow from "@/src/components/reflect/EntryRow";
import DataBanners from "@/src/components/shell/DataBanners";
import { useDrafts } from "@/src/hooks/useDrafts";
import { useSearch } from "@/src/hooks/useSearch";
import { useAppSelector } from "@/src/hooks/useStore";
import type { Draft } from "@/src/lib/journal/draft";
import { selectEntries } from "@/src/store/selectors/journal";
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

  if (loaded && entries.length === 0)
    return (
      <Page>
        <DataBanners />
        <EmptyState
          icon={mdiNotebookOutline}
          title="Your first reflection starts here"
          hint="Write a few lines, or say them aloud."
        >
          <Action mode="contained" icon={mdiPlus} onPress={open}>
            New
          </Action>
        </EmptyState>
      </Page>
    );

  const nothingFound = loaded ? (
    <EmptyState icon={mdiMagnify} title="No reflections match">
      <Action onPress={() => setQuery("")}>Clear search</Action>
    </EmptyState>
  ) : (
    <ActivityIndicator aria-label="Loading reflections" style={layout.fill} />
  );
  return (
    <View style={[layout.fill, layout.column]}>
      <View style={styles.top}>
        <DataBanners />
        <Field
          label="Search"
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={found}
        renderItem={({ item }) => <EntryRow entry={item} onOpen={open} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={nothingFound}
      />
      <FAB
        icon={mdiPlus}
        label="New"
        onPress={() => open()}
        style={styles.new}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: 20, paddingBottom: 12, gap: 8 },
  list: { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 88 },
  new: { position: "absolute", end: 20, bottom: 16 },
});
