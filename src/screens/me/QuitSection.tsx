import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeDayEnd } from '../../content/labels';
import { requireQuit } from '../../state/runtime';
import { List } from '../../ui/List';
import { NavigationRow } from '../../ui/ListRow';
import { useAppState, useFormatter } from '../hooks/useRuntime';
import { AnswersSheet } from './AnswersSheet';
import { CustomDrinksSheet } from './CustomDrinksSheet';
import { DayEndSheet } from './DayEndSheet';
import { HalfLifeSheet } from './HalfLifeSheet';
import { Section } from './Section';

const SHEETS = {
  answers: AnswersSheet,
  drinks: CustomDrinksSheet,
  halfLife: HalfLifeSheet,
  dayEnd: DayEndSheet,
};

export function QuitSection(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { formatCans, formatCount, formatNumber } = formatter;
  const profile = useAppState((state) => requireQuit(state).profile);
  const customDrinkCount = useAppState((state) => state.records.drink.size);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <Section title="Your quit">
      <List label="Your quit">
        <NavigationRow
          title="Progress"
          detail="Calendar, savings and milestones"
          onPress={() => navigation.navigate('Progress')}
        />
        <NavigationRow
          title="Quiz answers and currency"
          detail={`${formatCans(profile.baselineCans)} a day · ${profile.usualDrink.name} · ${profile.currency}`}
          onPress={() => setSheetName('answers')}
        />
        <NavigationRow
          title="Custom drinks"
          detail={formatCount(customDrinkCount, 'drink')}
          onPress={() => setSheetName('drinks')}
        />
        <NavigationRow
          title="Caffeine half-life"
          detail={`${formatNumber(profile.halfLifeHours)} h`}
          onPress={() => setSheetName('halfLife')}
        />
        <NavigationRow
          title="Day end"
          detail={describeDayEnd(profile.dayEndHour, formatter)}
          onPress={() => setSheetName('dayEnd')}
        />
      </List>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </Section>
  );
}
