import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  Button,
  confirm,
  ConfirmHost,
  CountryField,
  DayTimeField,
  Icon,
  NumberField,
  PortField,
  QuantityStepper,
  RecordList,
  Sheet,
} from '.';

/** Draws a field that keeps its own value, and gives the spy that sees each change. */
function renderField(Field, { initial = null, ...props }) {
  const onChange = jest.fn();
  function Holder() {
    const [value, setValue] = useState(initial);
    return <Field value={value} onChange={(next) => [setValue, onChange].forEach((tell) => tell(next))} {...props} />;
  }
  render(<Holder />);
  return onChange;
}

// A list draws further rows on a timer.
jest.useFakeTimers();

// The first icon loads the font, which would otherwise redraw it in the middle of a test.
beforeAll(() => renderAsync(<Icon name="boat" />));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a number is read as typed, and 1,480 is no number until the user has said which', () => {
  const onChange = renderField(NumberField, { label: 'Price', decimals: 2 });
  type('Price', '12,5');
  expect(onChange).toHaveBeenLastCalledWith('12.5');
  type('Price', '1,480');
  expect(onChange).toHaveBeenLastCalledWith('1,480');
  press('1480');
  expect(onChange).toHaveBeenLastCalledWith('1480');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1480.00');
  type('Price', '');
  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('a quantity steps exactly, and its line stays while it is retyped', () => {
  const onChange = renderField(QuantityStepper, { name: 'Rags' });
  press('Add Rags');
  type('Quantity of Rags', '');
  type('Quantity of Rags', '1,1');
  press('One less of Rags');
  press('One less of Rags');
  expect(onChange.mock.calls.flat()).toEqual(['1', '1.1', '0.1', null]);
});

test('a country is found by its name and kept as its code', () => {
  const onChange = renderField(CountryField, { label: 'Flag' });
  press('Flag: Choose');
  type('Search', 'nor');
  fireEvent.press(screen.getByRole('radio', { name: 'Norway' }));
  expect(onChange).toHaveBeenCalledWith('NO');
  expect(screen.getByRole('button', { name: 'Flag: Norway' })).toBeOnTheScreen();
});

test('ports take listed and unlisted ones', async () => {
  const onChange = renderField(PortField, { label: 'Ports', multiple: true, initial: ['SGSIN'] });
  await screen.findByText('Singapore');
  press('Ports: 1 chosen');
  type('Search', 'Little Cove');
  fireEvent.press(screen.getByRole('checkbox', { name: /Little Cove/ }));
  expect(onChange).toHaveBeenLastCalledWith(['SGSIN', 'Little Cove']);
});

test('a day from the calendar and a typed time make a local time', async () => {
  const onChange = renderField(DayTimeField, { label: 'ETA', initial: '2027-03-10T06:00', min: '2027-03-05' });
  press('ETA: 10 Mar 2027');
  expect(await screen.findByLabelText('4 Mar 2027')).toBeDisabled();
  press('12 Mar 2027');
  type('ETA, time', '1830');
  expect(onChange).toHaveBeenLastCalledWith('2027-03-12T18:30');
});

test('a button ignores a second tap while the first is under way', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Place order" onPress={onPress} />);
  press('Place order');
  press('Place order');
  await act(async () => finish());
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).not.toBeBusy();
});

test('a confirmation shows once above an open sheet, and insists on its reason', async () => {
  render(
    <>
      <ConfirmHost />
      <Sheet title="Order" onClose={jest.fn()} />
    </>,
  );
  let answer;
  act(() => {
    answer = confirm({ title: 'Cancel it?', confirmLabel: 'Cancel order', reasonLabel: 'Reason' });
  });
  press('Cancel order');
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  type('Reason', ' The ship sailed ');
  press('Cancel order');
  await expect(answer).resolves.toBe('The ship sailed');
});

test.each([
  [{ items: [], error: { code: 'offline' } }, 'No connection'],
  [{ items: [], error: { status: 500, message: 'The server failed.' } }, 'The server failed.'],
  [{ items: [] }, 'No vessels yet'],
  [
    { items: [{ id: '1' }], isOutdated: true, updatedAt: Date.now() - 2.5 * 3_600_000 },
    'Saved copy, updated 2 hours ago.',
  ],
])('a list tells its states apart: %#', (list, words) => {
  render(<RecordList list={list} empty={{ title: 'No vessels yet' }} card={() => ({ title: 'Skua' })} />);
  expect(screen.getByText(words)).toBeOnTheScreen();
});
