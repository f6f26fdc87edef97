import { useEffect } from 'react';

import { Button } from './Button';
import { resolveConfirmation, useConfirmationStore } from './confirmation';
import { Sheet } from './Sheet';
import { Text } from './Text';

function cancelConfirmation() {
  resolveConfirmation(false);
}

export function ConfirmationOutlet() {
  const request = useConfirmationStore((state) => state.request);

  useEffect(() => cancelConfirmation, []);

  return (
    <Sheet
      isOpen={request !== null}
      onClose={cancelConfirmation}
      title={request?.title ?? ''}
      footer={
        request && (
          <>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={cancelConfirmation}
            />
          </>
        )
      }
    >
      {request?.message ? <Text color="textSecondary">{request.message}</Text> : null}
    </Sheet>
  );
}
