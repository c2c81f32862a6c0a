import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '@/testing';
import { selectOption } from '@/testing/selectOption';

import { Avatar, Button, Select, Sheet, Stars, TextField } from '.';

const COUNTRY_OPTIONS = [
  { value: 'HT', label: 'Haiti' },
  { value: 'FR', label: 'France' },
];

function CountrySelect({ onChange }: { onChange: (country: string | null) => void }) {
  const [country, setCountry] = useState<string | null>('HT');
  return (
    <Select
      label="Country"
      placeholder="All countries"
      options={COUNTRY_OPTIONS}
      value={country}
      onChange={(value) => {
        setCountry(value);
        onChange(value);
      }}
    />
  );
}

test('a loading button ignores a press', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Button loading label="Save" onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a password field can reveal its text', async () => {
  const { user } = await renderComponent(<TextField secureTextEntry label="Password" />);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('the counter counts the code points of the normalized text', async () => {
  await renderComponent(<TextField label="Name" value={' kwafe\u0300🌺 '} maxCharacters={80} />);

  expect(screen.getByText('6/80')).toBeOnTheScreen();
});

test.each([
  ['France', 'FR'],
  ['All countries', null],
])('choosing %s in a select reports %s', async (optionLabel, expectedValue) => {
  const onChange = jest.fn();
  await renderComponent(<CountrySelect onChange={onChange} />);

  await selectOption('Country', optionLabel);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a select in a sheet does not reset the native picker to its previous value', async () => {
  function CountrySheet() {
    const [country, setCountry] = useState<string | null>('HT');
    return (
      <Sheet visible onClose={jest.fn()}>
        <Select label="Country" options={COUNTRY_OPTIONS} value={country} onChange={setCountry} />
      </Sheet>
    );
  }
  await renderComponent(<CountrySheet />);
  const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');

  await selectOption('Country', 'France');

  expect(dispatchCommand).not.toHaveBeenCalled();
});

test('the owner icon of an avatar has a spoken name', async () => {
  await renderComponent(<Avatar user={{ id: '1', displayName: 'Rose', isOwner: true }} />);

  expect(screen.getByRole('img', { name: 'Business owner' })).toBeOnTheScreen();
});

test('stars speak the rating in the number format of the language', async () => {
  await renderComponent(<Stars rating={4.5} />, { language: 'fr' });

  expect(screen.getByRole('img', { name: 'Note de 4,5 sur 5' })).toBeOnTheScreen();
});
