import { fireEventAsync, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { buildUserSummary, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderComponent } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

const ANA = buildUserSummary({ display_name: 'Ana Ruiz' });
const LISTING_ID = '00000000-0000-4000-8000-0000000000aa';

function SafetyMenu({ user = ANA, onBlocked = () => {} }) {
  const actions = useSafetyActions({
    targetType: 'listing',
    targetId: LISTING_ID,
    user,
    onBlocked,
  });
  return (
    <>
      {actions.map(({ label, onPress }) => (
        <Button key={label} label={label} onPress={onPress} />
      ))}
      <ReportSheet />
    </>
  );
}

async function fillReport() {
  await pressButton('Report listing');
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: 'Scam or asking for money' }),
  );
  await fireEventAsync.changeText(screen.getByLabelText('Details (optional)'), 'Wants a deposit');
}

test("the viewer's own content has no safety action", async () => {
  await renderComponent(<SafetyMenu user={buildUserSummary({ id: CURRENT_USER_ID })} />);

  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('report', () => {
  test('needs a reason', async () => {
    await renderComponent(<SafetyMenu />);

    await pressButton('Report listing');

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('sends the target, the reason and the details', async () => {
    const reports = mockApi('post', '/reports');
    await renderComponent(<SafetyMenu />);
    await fillReport();

    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(reports.map(({ body }) => body)).toEqual([
      { target_type: 'listing', target_id: LISTING_ID, reason: 'scam', details: 'Wants a deposit' },
    ]);
  });

  test('keeps the details when sending fails', async () => {
    mockApi('post', '/reports', respondWithError(429, 'rate_limited'));
    await renderComponent(<SafetyMenu />);
    await fillReport();

    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Wants a deposit');
  });

  test('asks before discarding typed details', async () => {
    await renderComponent(<SafetyMenu />);
    await fillReport();

    await pressButton('Dismiss');

    // Testing Library treats two open modal siblings as hiding each other.
    expect(
      await screen.findByText('Discard your changes?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('block', () => {
  test('is sent after the confirmation', async () => {
    const blocks = mockApi('put', '/blocks/:userId');
    const onBlocked = jest.fn();
    await renderComponent(<SafetyMenu onBlocked={onBlocked} />);

    await pressButton('Block Ana');
    await pressButton('Block');

    await screen.findByText('Ana is blocked');
    expect(blocks.map(({ params }) => params.userId)).toEqual([ANA.id]);
    expect(onBlocked).toHaveBeenCalled();
  });

  test('is not sent when the confirmation is cancelled', async () => {
    const blocks = mockApi('put', '/blocks/:userId');
    await renderComponent(<SafetyMenu />);

    await pressButton('Block Ana');
    await pressButton('Cancel');

    expect(blocks).toEqual([]);
  });

  test('reports that it failed offline', async () => {
    const onBlocked = jest.fn();
    await renderComponent(<SafetyMenu onBlocked={onBlocked} />);
    await setOnline(false);

    await pressButton('Block Ana');
    await pressButton('Block');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(onBlocked).not.toHaveBeenCalled();
  });
});
