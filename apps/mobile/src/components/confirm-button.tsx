import { ActionSheet, Button, type ButtonProps } from '@casita/ui';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../i18n/locale-context';

interface ConfirmButtonProps extends ButtonProps {
  confirmTitle: string;
  confirmMessage: string;
  confirmLabel: string;
}

/** A button that calls `onPress` only after the resident confirms. */
export function ConfirmButton({
  confirmTitle,
  confirmMessage,
  confirmLabel,
  onPress,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const { getText } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction(): void {
    setIsConfirming(false);
    onPress();
  }
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ActionSheet
          title={confirmTitle}
          message={confirmMessage}
          cancelLabel={getText('common.cancel')}
          onCancel={() => setIsConfirming(false)}
        >
          <Button
            label={confirmLabel}
            isDisabled={buttonProps.isDisabled}
            onPress={confirmAction}
          />
        </ActionSheet>
      )}
    </>
  );
}
