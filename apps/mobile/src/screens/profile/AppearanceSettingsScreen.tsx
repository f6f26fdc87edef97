import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CoverFan } from '@/components/CoverFan';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { RadialGlow } from '@/components/RadialGlow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { APPEARANCE_OPTIONS } from '@/features/profile/appearanceOptions';
import { useAppearanceStore } from '@/theme/appearanceStore';

export function AppearanceSettingsScreen() {
  const { preference, setPreference } = useAppearanceStore();

  return (
    <ScreenLayout variant="pushed" title="Appearance" isScrollable>
      <Card>
        <RadialGlow />
        <CoverFan />
      </Card>
      <View role="radiogroup" aria-label="Appearance">
        <ListGroup footnote="System follows your phone's light or dark setting.">
          {APPEARANCE_OPTIONS.map((option) => (
            <OptionRow
              key={option.preference}
              icon={option.icon}
              title={option.label}
              isSelected={option.preference === preference}
              onPress={() => setPreference(option.preference)}
            />
          ))}
        </ListGroup>
      </View>
    </ScreenLayout>
  );
}
