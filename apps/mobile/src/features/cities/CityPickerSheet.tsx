import { Sheet } from '@/components/Sheet';

import type { City } from './city';
import { CityPicker, type CityPickerProps } from './CityPicker';

interface CityPickerSheetProps extends CityPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

export function CityPickerSheet({
  isOpen,
  onClose,
  title = 'Choose a city',
  selectedCityId,
  onSelect,
}: CityPickerSheetProps) {
  function selectCity(city: City) {
    onSelect(city);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} size="full">
      <CityPicker selectedCityId={selectedCityId} onSelect={selectCity} />
    </Sheet>
  );
}
