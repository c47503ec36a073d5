import { render, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { Button } from './Button';
import { FormField } from './FormField';

test('text past the limit is kept whole, and faulted at once', async () => {
  render(
    <Formik initialValues={{ bib: '' }} onSubmit={jest.fn()}>
      <FormField name="bib" label="Bib" limit={3} counter />
    </Formik>,
  );
  await userEvent.type(screen.getByLabelText('Bib'), '123', { skipBlur: true });
  expect(screen.queryByRole('alert')).toBeNull();
  await userEvent.type(screen.getByLabelText('Bib'), '45', { skipBlur: true });
  expect(screen.getByLabelText('Bib')).toHaveDisplayValue('12345');
  expect(screen.getByRole('alert')).toHaveTextContent('Bib can have at most 3 characters.');
  expect(screen.getByText('5/3')).toBeOnTheScreen();
});

test('an empty field is faulted only once the form is sent, and can then be mended', async () => {
  const sent = [];
  render(
    <Formik
      initialValues={{ name: '' }}
      validateOnMount
      validate={({ name }) => (name ? {} : { name: 'Name is required.' })}
      onSubmit={async (values) => sent.push(values)}
    >
      {(form) => (
        <>
          <FormField name="name" label="Name" />
          <Button title="Save" onPress={form.submitForm} />
        </>
      )}
    </Formik>,
  );
  const save = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await userEvent.clear(screen.getByLabelText('Name'));
  expect(screen.queryByRole('alert')).toBeNull();
  await save();
  expect(await screen.findByRole('alert')).toHaveTextContent('Name is required.');
  await userEvent.type(screen.getByLabelText('Name'), 'U10');
  await save();
  expect(sent).toEqual([{ name: 'U10' }]);
});
