import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/TextButton';

export function LegalLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <TextButton
        role="link"
        label="Privacy policy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <TextButton
        role="link"
        label="Terms of use"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </>
  );
}
