import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pickOption,
  press,
  renderApp,
} from '../../../../test/support/renderApp';

const MARCH = '2027-03-10T09:00:00+01:00';

const getListedIds = () => screen.getByTestId('speciesList').props.data.map(({ id }) => id);

async function openGuide(options = {}) {
  const services = await renderApp(options);
  await openTab('Species');
  await screen.findByTestId('speciesList');
  return services;
}

async function openSpecies(name) {
  await enterText('Find species', name);
  await press(new RegExp(`^${name}(,|$)`));
  await screen.findByText('Identifying features');
}

async function openProfile(name, options = {}) {
  const services = await openGuide(options);
  await openSpecies(name);
  return services;
}

describe('the list', () => {
  test('"Closed now" lists closed species and counts the protected ones that it leaves out', async () => {
    await openGuide({ time: MARCH });

    await press('Closed now', 'checkbox');

    expect(getListedIds()).toContain('pike');
    expect(getListedIds()).not.toContain('perch');
    expect(screen.getByText(/protected all year: \d+ more/)).toBeOnTheScreen();
  });

  test('a status filter counts the species whose rule is unknown', async () => {
    await openGuide({ settings: { homeState: 'BE' } });

    await press('Protected', 'checkbox');

    expect(screen.getByText(/rule unknown: \d+ more/)).toBeOnTheScreen();
  });

  test('a filter that hides every match can be cleared without losing the query', async () => {
    await openGuide();
    await press('Protected', 'checkbox');
    await enterText('Find species', 'Esox');

    await press('Clear filters');

    expect(getListedIds()).toEqual(['pike']);
  });

  test('a row names its dates as the closed season', async () => {
    await openGuide();

    await enterText('Find species', 'Esox');

    expect(screen.getByText('min. 50 cm · Closed season 15 Feb – 30 Apr')).toBeOnTheScreen();
  });

  test('a row without a state limit shows the restriction in its note', async () => {
    await openGuide({ settings: { homeState: 'NI' } });

    await enterText('Find species', 'Alosa alosa');

    expect(screen.getByText('Protected all year in coastal waters.')).toBeOnTheScreen();
  });

  test('the status and family filters combine', async () => {
    await openGuide();

    await press('Protected', 'checkbox');
    await press('Family');
    await press('Carps and minnows', 'radio');

    await waitFor(() => expect(getListedIds()).not.toContain('brook-lamprey'));
    expect(getListedIds()).toContain('bitterling');
    expect(getListedIds()).not.toContain('carp');
  });

  test('a search without a match offers all species again', async () => {
    await openGuide();

    await enterText('Find species', 'shark');
    await press('Show all species');

    expect(getListedIds()).toHaveLength(62);
  });

  test('a chosen state carries into the profile and leaves the home state unchanged', async () => {
    const { device } = await openGuide();

    await pickOption('State', 'HH');
    await openSpecies('Pike');

    expect(screen.getByText('Maximum size')).toBeOnTheScreen();
    expect(screen.getByText('75 cm')).toBeOnTheScreen();
    expect(JSON.parse(device.serializedSettings).homeState).toBe('BY');
  });
});

describe('the profile', () => {
  test('with home in Austria applies no rule until a German state is chosen', async () => {
    await openProfile('Pike', { settings: { homeState: 'AT' }, time: MARCH });
    expect(screen.getByText('Choose a German state')).toBeOnTheScreen();
    expect(screen.queryByText('Currently closed')).toBeNull();

    await pickOption('State', 'BY');

    expect(await screen.findByText('In its closed season in Bavaria')).toBeOnTheScreen();
  });

  test('says that an unknown rule is no permission', async () => {
    await openProfile('Sterlet', { settings: { homeState: 'BE' } });

    expect(screen.getByText(/That does not mean that you may keep it/)).toBeOnTheScreen();
  });

  test('warns in the bycatch section of a protected species', async () => {
    await openProfile('Bitterling');

    expect(screen.getByRole('heading', { name: 'As bycatch' })).toBeOnTheScreen();
    expect(screen.getByText('Protected in Bavaria')).toBeOnTheScreen();
  });

  test('gives a weight below 1 kg in grams', async () => {
    await openProfile('Bitterling');

    expect(screen.getByText('15 g')).toBeOnTheScreen();
  });

  test('cites each source with its kind and date, and omits a superseded one', async () => {
    await openProfile('Bream', { settings: { homeState: 'BW' } });

    await press(/^Sources,/);

    expect(await screen.findByText(/language model\sLaw as of 10\/02\/2026/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Unofficial|A third party)/)).toHaveLength(2);
    expect(screen.queryByText(/2001/)).toBeNull();
  });

  test('switches to the state that is tapped in the table of 16', async () => {
    await openProfile('Pike');

    await press('All 16 states');
    expect(await screen.findAllByRole('radio')).toHaveLength(16);
    await press(/^Rhineland-Palatinate,.*Sources conflict/, 'radio');

    await waitFor(() => expect(screen.queryByRole('radio')).toBeNull());
    expect(screen.getByText(/^Sources disagree: closed until 31 May/)).toBeOnTheScreen();
  });

  test('"Log this catch" opens the editor with the species', async () => {
    await openProfile('Tench');

    await press('Log this catch');

    expect(await screen.findByRole('radio', { name: 'Tench', checked: true })).toBeOnTheScreen();
  });
});

test('the comparison shows both differences and warns of the protected species', async () => {
  await openProfile('Prussian carp');

  fireEvent.press(screen.getAllByRole('button', { name: 'Compare with Crucian carp' })[0]);

  expect(await screen.findByText(/^Dorsal fin.*silver/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Dorsal fin.*golden/)).toBeOnTheScreen();
  expect(screen.getByText('Protected in Bavaria: Crucian carp.')).toBeOnTheScreen();
});
