import { mdiMagnify, mdiNotebookOutline, mdiPlus } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View, type FlatList } from "react-native";

import Button from "@/src/components/common/Button";
import Field from "@/src/components/common/Field";
import LongList from "@/src/components/common/LongList";
import EmptyState from "@/src/components/journal/EmptyState";
import EntryRow from "@/src/components/journal/EntryRow";
import NewButton from "@/src/components/journal/NewButton";
import PullToRefresh from "@/src/components/journal/PullToRefresh";
import { useRefresh } from "@/src/components/journal/useRefresh";
import { useSearch } from "@/src/components/journal/useSearch";
import DataBanners from "@/src/components/records/DataBanners";
import LoadNotice from "@/src/components/shell/LoadNotice";
import { useAppSelector } from "@/src/hooks/useStore";
import {
  selectEntries,
  selectEntriesLoadState,
  type Entry,
} from "@/src/store/journal/selectors";
import { layout } from "@/src/ui/styles/layout";

export default function ReflectScreen(): ReactElement {
  const navigation = useNavigation();
  const load = useAppSelector(selectEntriesLoadState);
  const entries = useAppSelector(selectEntries);
  const refresh = useRefresh();

  const list = useRef<FlatList<Entry>>(null);
  const [query, setQuery] = useState("");
  const found = useSearch(entries, query);
  const searchFor = useCallback((text: string) => {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  const open = useCallback(
    (id?: string) => navigation.navigate("ReflectionEditor", { id }),
    [navigation],
  );
  const openNew = useCallback(() => {
    // The search is cleared, so that the new reflection shows at the top of the list.
    searchFor("");
    open();
  }, [searchFor, open]);
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryRow entry={item} query={query} onOpen={open} />
    ),
    [open, query],
  );

  const isEmpty = load === "ready" && entries.length === 0;
  const nothing = isEmpty ? (
    <EmptyState
      icon={mdiNotebookOutline}
      title="Your first reflection starts here"
      hint="Write a few lines, or say them aloud."
    >
      <Button mode="contained" icon={mdiPlus} onPress={openNew}>
        New
      </Button>
    </EmptyState>
  ) : (
    <EmptyState icon={mdiMagnify} title="No reflections match">
      <Button onPress={() => searchFor("")}>Clear search</Button>
    </EmptyState>
  );
  return (
    <View style={[layout.fill, layout.column]}>
      <View style={styles.top}>
        <DataBanners />
        {load === "failed" && <LoadNotice state={load} what="reflections" />}
        {entries.length > 0 && (
          <Field
            label="Search"
            look="pill"
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={searchFor}
          />
        )}
      </View>
      <LongList
        ref={list}
        data={found}
        renderItem={renderEntry}
        windowSize={3}
        refreshControl={<PullToRefresh {...refresh} />}
        keyboardShouldPersistTaps="handled"
        // Not `keyboardDismissMode`: a browser would also close the keyboard when a search scrolls the list.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.list}
        ListEmptyComponent={load === "ready" ? nothing : null}
        ListFooterComponent={
          load === "loading" ? (
            <LoadNotice state={load} what="reflections" />
          ) : null
        }
      />
      {!isEmpty && <NewButton onPress={openNew} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: 20, paddingTop: 2, paddingBottom: 12, gap: 8 },
  list: { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 88 },
});
