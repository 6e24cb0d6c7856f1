import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { SectionTitle } from '@/components/SectionTitle';
import { COMMON_ROUTES } from '@/domain/compound/route';

interface RouteFieldProps {
  value: string;
  onChange: (route: string) => void;
  errorMessage?: string;
}

export function RouteField({ value, onChange, errorMessage }: RouteFieldProps) {
  const [isOther, setIsOther] = useState(!COMMON_ROUTES.some((route) => route === value));

  function selectRoute(route: string) {
    setIsOther(route === '');
    onChange(route);
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title="Route" />
      <ChipGroup>
        {COMMON_ROUTES.map((route) => (
          <Chip
            key={route}
            label={route}
            isSelected={!isOther && route === value}
            onPress={() => selectRoute(route)}
          />
        ))}
        <Chip label="Other" isSelected={isOther} onPress={() => !isOther && selectRoute('')} />
      </ChipGroup>
      {isOther && (
        <TextField
          label="Route (optional)"
          value={value}
          onChangeText={onChange}
          errorMessage={errorMessage}
          className="mt-1"
        />
      )}
    </View>
  );
}
