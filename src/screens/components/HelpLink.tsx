import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/TextButton';

export function HelpLink({ isCentered = false }: { isCentered?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <TextButton
      role="link"
      label="Chest pain or racing heart?"
      isCentered={isCentered}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
