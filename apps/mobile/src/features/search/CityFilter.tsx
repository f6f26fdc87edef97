import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useCurrentUser } from '@/api/hooks/me';
import { Chip } from '@/components/Chip';
import type { City } from '@/features/cities/city';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';

interface CityFilterProps {
  city: City | null;
  onChange: (city: City | null) => void;
}

export function CityFilter({ city, onChange }: CityFilterProps) {
  const ownCityId = useCurrentUser().city?.id;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {city ? (
        <Chip
          label={city.name}
          accessibilityLabel={`Stop searching in ${city.name}`}
          isSelected
          icon={MapPin}
          trailingIcon={X}
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip label="Another city" icon={MapPin} onPress={() => setIsOpen(true)} />
      )}
      <CityPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Search in another city"
        onSelect={(selectedCity) => onChange(selectedCity.id === ownCityId ? null : selectedCity)}
      />
    </>
  );
}
