import { getDefaultPreferences } from '@yardbook/core/preferences/schema';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { useSheet } from '../../ui/useSheet';
import { formatCurrencyName, listCurrencyOptions } from './currencies';

interface CurrencyFieldProps {
  value: string;
  /** Called after the sheet has closed, so that it can show an error dialog. */
  onChange: (currencyCode: string) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps) {
  const { getLocale } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const [options] = useState(() =>
    listCurrencyOptions([value, getDefaultPreferences(getLocale()).currency]),
  );
  return (
    <View>
      <SelectField
        label="Currency"
        hint="Changes the symbol, never the amounts."
        placeholder="Choose a currency"
        valueLabel={formatCurrencyName(value)}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title="Currency"
        options={options}
        value={value}
        onDismissedWithValue={onChange}
      />
    </View>
  );
}
