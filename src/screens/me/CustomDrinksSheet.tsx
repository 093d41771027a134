import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { describeDrink } from '../../content/labels';
import type { Drink } from '../../domain/drinks';
import { deleteCustomDrink, saveCustomDrink } from '../../state/profileActions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { ModalSheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MgValue } from '../components/MgValue';
import { DrinkEditor } from '../drinks/DrinkEditor';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useQuit, useRuntime } from '../hooks/useRuntime';

export function CustomDrinksSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { records, profile } = useQuit();
  const [editor, setEditor] = useState<{ source: Drink | null } | null>(null);
  const [deletedDrink, setDeletedDrink] = useState<Drink | null>(null);
  const remove = useAsyncAction(async (drink: Drink) => {
    await deleteCustomDrink(runtime, drink.id);
    setDeletedDrink(drink);
  });
  const undo = useAsyncAction(async (drink: Drink) => {
    await saveCustomDrink(runtime, drink);
    setDeletedDrink(null);
  });

  return (
    <ModalSheet
      title="Custom drinks"
      onClose={onClose}
      footer={<Button label="Add custom" onPress={() => setEditor({ source: null })} />}
    >
      {records.drink.size === 0 ? (
        <Text color="muted">None yet. Add any drink that the catalog lacks.</Text>
      ) : (
        <List label="Your drinks">
          {[...records.drink.values()].map((drink) => (
            <Row key={drink.id} gap="xs">
              <Stack isFlexible>
                <ListRow
                  title={drink.name}
                  detail={describeDrink(drink, runtime.formatter)}
                  value={<MgValue caffeineMg={drink.caffeineMg} />}
                  accessibilityHint="Edits this drink."
                  onPress={() => setEditor({ source: drink })}
                />
              </Stack>
              {drink.id !== profile.usualDrink.id && (
                <IconButton
                  label={`Delete ${drink.name}`}
                  icon={Trash}
                  color="muted"
                  onPress={() => remove.runAction(drink)}
                />
              )}
            </Row>
          ))}
        </List>
      )}
      {deletedDrink && (
        <>
          <Message tone="info" text={`Deleted ${deletedDrink.name}. Its logs stay.`} />
          <TextButton label="Undo" onPress={() => undo.runAction(deletedDrink)} />
        </>
      )}
      <Message text={remove.error ?? undo.error} />
      {editor && <DrinkEditor source={editor.source} onClose={() => setEditor(null)} />}
    </ModalSheet>
  );
}
