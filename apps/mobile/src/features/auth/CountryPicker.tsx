import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { SearchableList } from '@/components/SearchableList';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { getCountry, searchCountries } from './countries';

interface CountryPickerProps {
  countryCode: string;
  onChange: (countryCode: string) => void;
}

/** The start of the phone field: shows the calling code and opens the list of countries. */
export function CountryPicker({ countryCode, onChange }: CountryPickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { name, callingCode } = getCountry(countryCode);

  return (
    <>
      <Touchable
        aria-label={`Country: ${name} ${callingCode}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="mono">{countryCode}</Text>
        <Text>{callingCode}</Text>
        <Icon icon={ChevronDown} size={15} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Choose a country" size="full">
        <SearchableList
          placeholder="Country or calling code"
          searchItems={searchCountries}
          keyExtractor={(country) => country.code}
          renderItem={(country) => (
            <OptionRow
              title={country.name}
              value={country.callingCode}
              isSelected={country.code === countryCode}
              onPress={() => {
                onChange(country.code);
                setIsOpen(false);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
}));
