import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, Modal } from 'react-native';

import { toast } from '@/lib/toast';
import { pressButton, renderScreen } from '@/testing';

import { Button, Calendar, FormTextField, OptionSheet, Sheet, Stepper, Text, TextField } from '.';

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    renderScreen(<Button label="Save" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  it('disables the step past a limit', () => {
    renderScreen(<Stepper label="Adults" value={1} min={1} max={16} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease Adults' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Increase Adults' })).toBeEnabled();
  });
});

describe('TextField', () => {
  function NameForm() {
    const { control, setError } = useForm({ defaultValues: { name: '' } });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" showCounter maxLength={60} />
        <Button label="Save" onPress={() => setError('name', { message: 'Enter a name.' })} />
      </>
    );
  }

  it('reveals a password on request', async () => {
    renderScreen(<TextField label="Password" secureTextEntry />);

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('counts the characters of its form field', async () => {
    renderScreen(<NameForm />);

    await userEvent.type(screen.getByLabelText('Name'), 'Maya');

    expect(screen.getByText('4 / 60')).toBeOnTheScreen();
  });

  it('shows the error of its form field', async () => {
    renderScreen(<NameForm />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('Calendar', () => {
  function renderCalendar() {
    const onSelectDate = jest.fn();
    renderScreen(
      <Calendar minDate="2027-07-05" maxDate="2027-08-20" onSelectDate={onSelectDate} />,
    );
    return onSelectDate;
  }

  it('reports a tapped day of the month shown', async () => {
    const onSelectDate = renderCalendar();

    await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
    await userEvent.press(screen.getByText('10'));

    expect(onSelectDate.mock.calls).toEqual([['2027-08-10']]);
  });

  it('ignores a day before minDate', async () => {
    const onSelectDate = renderCalendar();

    await userEvent.press(screen.getByText('4'));

    expect(onSelectDate).not.toHaveBeenCalled();
  });
});

describe('Sheet', () => {
  function TwoSheets() {
    const [openSheet, setOpenSheet] = useState<'first' | 'second' | null>('first');
    const closeSheet = () => setOpenSheet(null);
    return (
      <>
        <Sheet visible={openSheet === 'first'} onClose={closeSheet} title="First">
          <Button label="Continue" onPress={() => setOpenSheet('second')} />
        </Sheet>
        <Sheet visible={openSheet === 'second'} onClose={closeSheet} title="Second" />
        <Text>{`Open: ${openSheet}`}</Text>
      </>
    );
  }

  it("reports Android's back button", async () => {
    renderScreen(<TwoSheets />);
    await screen.findByText('First');

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    await waitFor(() => expect(screen.queryByText('First')).not.toBeOnTheScreen());
    expect(screen.getByText('Open: null')).toBeOnTheScreen();
  });

  it('closes when a link opens another screen', async () => {
    renderScreen(<TwoSheets />);
    await screen.findByText('First');

    act(() => router.push('/activity'));

    expect(screen.getByText('Open: null', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    renderScreen(<TwoSheets />);

    await screen.findByText('First');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('opens only after the previous sheet has closed', async () => {
    renderScreen(<TwoSheets />);

    await pressButton('Continue');

    await screen.findByText('Second');
    expect(screen.queryByText('First')).toBeNull();
  });

  it('hands its toast to the screen when it closes', async () => {
    renderScreen(<TwoSheets />);
    const closeButton = await screen.findByRole('button', { name: 'Close' });
    act(() => toast.error('That failed.'));

    await userEvent.press(closeButton);

    await waitFor(() => expect(screen.queryByText('First')).not.toBeOnTheScreen());
    expect(screen.getByText('That failed.')).toBeOnTheScreen();
  });
});

describe('OptionSheet', () => {
  it('searches without case and accents', async () => {
    const options = [
      { value: 'ST', label: 'São Tomé' },
      { value: 'PT', label: 'Portugal' },
    ];
    renderScreen(
      <OptionSheet
        visible
        title="Country"
        searchLabel="Search"
        options={options}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    await userEvent.type(await screen.findByLabelText('Search'), 'sao');

    expect(screen.getByRole('radio')).toHaveTextContent('São Tomé');
  });
});
