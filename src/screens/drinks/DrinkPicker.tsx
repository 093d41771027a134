import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { describeDrink } from '../../content/labels';
import type { Drink } from '../../domain/drinks';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { List } from '../../ui/List';
import { Message } from '../../ui/Message';
import { Row, Stack } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { Input } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { MgValue } from '../components/MgValue';
import { useFormatter } from '../hooks/useRuntime';
import { DrinkEditor } from './DrinkEditor';
import { useDrinkSearch } from './useDrinkSearch';

const SEARCH_ROW_COUNT = 6;
const MORE_ROW_COUNT = 12;
const MAX_QUERY_LENGTH = 80;

interface DrinkPickerProps {
  selectedId: string | null;
  onSelect(drink: Drink): void;
  /** The rows shown before anything is typed. */
  initialRowCount: number;
  /** For the usual drink, which has to count as a can. */
  isEnergyOnly?: boolean;
}

export function DrinkPicker({
  selectedId,
  onSelect,
  initialRowCount,
  isEnergyOnly = false,
}: DrinkPickerProps): ReactNode {
  const formatter = useFormatter();
  const searchDrinks = useDrinkSearch();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(initialRowCount);
  const [editor, setEditor] = useState<{ source: Drink | null } | null>(null);

  function findDrinks(text: string): Drink[] {
    return searchDrinks(text).filter((drink) => !isEnergyOnly || drink.kind === 'energy');
  }

  function handleQueryChange(text: string): void {
    const isSearching = text.trim() !== '';
    setQuery(text);
    setRowCount(isSearching ? SEARCH_ROW_COUNT : initialRowCount);
    // Typing a name and going straight to Save must not log the drink that was selected before.
    const [bestMatch] = isSearching ? findDrinks(text) : [];
    if (bestMatch) onSelect(bestMatch);
  }

  function handleSelect(drink: Drink): void {
    Keyboard.dismiss();
    onSelect(drink);
  }

  function handleSaved(drink: Drink): void {
    handleQueryChange('');
    onSelect(drink);
  }

  const results = findDrinks(query);
  const visibleDrinks = results.filter(({ id }, index) => index < rowCount || id === selectedId);
  const selectedDrink = visibleDrinks.find(({ id }) => id === selectedId);

  return (
    <Stack gap="sm">
      <Input
        label="Search drinks"
        placeholder="Search drinks"
        value={query}
        onChangeText={handleQueryChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        clearButtonMode="while-editing"
      />
      {results.length === 0 ? (
        <Message tone="info" text="No drink by that name. Add it from the label on the can." />
      ) : (
        <List label="Drinks" role="radiogroup">
          {visibleDrinks.map((drink) => (
            <ChoiceRow
              key={drink.id}
              role="radio"
              title={drink.name}
              detail={describeDrink(drink, formatter)}
              value={<MgValue caffeineMg={drink.caffeineMg} />}
              isChecked={drink.id === selectedId}
              onPress={() => handleSelect(drink)}
            />
          ))}
        </List>
      )}
      <Row isSpread isWrapping style={styles.links}>
        <TextButton label="Add custom" onPress={() => setEditor({ source: null })} />
        {selectedDrink && (
          <TextButton label="Correct the mg" onPress={() => setEditor({ source: selectedDrink })} />
        )}
        {results.length > visibleDrinks.length && (
          <TextButton label="Show more" onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)} />
        )}
      </Row>
      {editor && (
        <DrinkEditor
          source={editor.source}
          initialName={query.trim()}
          isEnergyOnly={isEnergyOnly}
          onSaved={handleSaved}
          onClose={() => setEditor(null)}
        />
      )}
    </Stack>
  );
}

// The links' touch targets already pad them.
const styles = StyleSheet.create({ links: { marginVertical: -SPACING.sm, rowGap: 0 } });
