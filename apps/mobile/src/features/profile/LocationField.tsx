import Building from 'lucide-react-native/icons/building';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useImperativeHandle, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Field } from '@/components/Field';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useScrollTarget } from '@/components/useScrollTarget';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { PositionResult } from '@/device/location';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';
import { findNearestCity } from '@/features/cities/findNearestCity';
import { useTheme } from '@/theme/ThemeProvider';

import { LocationPreview } from './LocationPreview';
import type { ProfileLocation, ProfileValues } from './profileForm';

export function LocationField({ control }: { control: Control<ProfileValues> }) {
  const { colors } = useTheme();
  const { location: locationService, openSettings } = useDeviceServices();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { onLayout, scrollIntoView } = useScrollTarget();
  // The form focuses its first invalid field, which can be below the visible area.
  useImperativeHandle(field.ref, () => ({ focus: scrollIntoView }));
  const [status, setStatus] = useState<PositionResult['status'] | 'locating'>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const location = field.value;
  const isLocating = status === 'locating';

  useEffect(() => {
    if (status === 'denied' || status === 'unavailable') {
      scrollIntoView();
    }
  }, [status, scrollIntoView]);

  const setLocation = (nextLocation: ProfileLocation) => {
    field.onChange(nextLocation);
    setStatus(undefined);
  };

  const locateDevice = async () => {
    setStatus('locating');
    const result = await locationService.getApproximatePosition();
    if (result.status === 'located') {
      setLocation({ city: findNearestCity(result.position), position: result.position });
    } else {
      setStatus(result.status);
    }
  };

  return (
    <Field label="City" error={fieldState.error?.message} onLayout={onLayout}>
      {status === 'denied' && (
        <Banner
          tone="warning"
          title="Location is off for Shelfhop."
          message="Choose your city from the list, or allow it in Settings."
          action={{ label: 'Settings', onPress: () => void openSettings() }}
        />
      )}
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          title="We couldn't find you."
          message="Try again, or choose your city from the list."
        />
      )}
      {location && <LocationPreview location={location} />}
      <ListGroup>
        <ListRow
          icon={LocateFixed}
          title={isLocating ? 'Finding your city…' : 'Use my location'}
          subtitle="Always rounded to about 1 km"
          trailing={isLocating && <ActivityIndicator aria-hidden color={colors.accentText} />}
          onPress={isLocating ? undefined : () => void locateDevice()}
        />
        <ListRow icon={Building} title="Choose from a list" onPress={() => setIsPickerOpen(true)} />
      </ListGroup>
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCityId={location?.city.id}
        onSelect={(city) => setLocation({ city, position: null })}
      />
    </Field>
  );
}
