import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import { announce } from '../feedback/announce';
import { notify } from '../feedback/notices';
import SectionBar from '../layout/SectionBar';
import { capitalise } from '../recipe/recipeText';
import { createGaps } from './gaps';

const MAX_WORDS_LENGTH = 24;

/**
 * The form's list `name` as numbered cards that can be added, moved and removed. `Fields` draws
 * one row, given the form's `control`, the row's `path` and its `title`, such as "Step 2".
 * `summarise(row)` gives the words that a removed row is known by.
 */
export default function EditableRows({ form, name, noun, max, newRow, summarise, Fields }) {
  const { control, getValues } = form;
  const { fields: rows, append, insert, remove, swap } = useFieldArray({ control, name });
  const [gaps] = useState(createGaps);

  function move(from, to) {
    swap(from, to);
    announce(`Now ${noun} ${to + 1}`);
  }

  function removeWithUndo(index, title) {
    const row = getValues(`${name}.${index}`);
    const gap = gaps.open(index);
    remove(index);
    const undo = () => insert(gaps.close(gap), row, { shouldFocus: false });
    // The next row takes this one's number, so two notices are told apart by their words.
    const words = summarise(row).trim();
    const shown = words.length > MAX_WORDS_LENGTH ? `${words.slice(0, MAX_WORDS_LENGTH)}…` : words;
    notify(`${shown ? `"${shown}"` : title} removed`, { action: { label: 'Undo', onPress: undo } });
  }

  return (
    <>
      <SectionBar title={name} />
      {rows.map(({ id }, index) => {
        const place = `${noun} ${index + 1}`;
        const title = capitalise(place);
        return (
          <View key={id} style={styles.card}>
            <View style={styles.head}>
              <Text role="heading" aria-level={3} style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="arrow-up"
                label={`Move ${place} up`}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${place} down`}
                disabled={index === rows.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon="delete-outline"
                label={`Remove ${place}`}
                color={colors.danger}
                onPress={() => removeWithUndo(index, title)}
              />
            </View>
            <Fields control={control} path={`${name}.${index}`} title={title} />
          </View>
        );
      })}
      {rows.length < max ? (
        <PillButton
          variant="outline"
          icon="plus"
          label={`Add ${noun}`}
          onPress={() => append(newRow())}
        />
      ) : (
        <Text style={type.hint}>
          A recipe can have at most {max} {name}.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: space.sm,
    padding: space.md,
    paddingTop: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { ...type.strong, flex: 1, color: colors.deepGreen },
});
