import { ActionSheet, Button, type ButtonProps } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import { useModalState } from './use-modal-state';

interface ConfirmButtonProps extends ButtonProps {
  confirmTitle: string;
  confirmMessage: string;
  confirmLabel: string;
  confirmVariant?: ButtonProps['variant'];
}

/** A button that calls `onPress` only after the resident confirms. */
export function ConfirmButton({
  confirmTitle,
  confirmMessage,
  confirmLabel,
  confirmVariant = 'destructive',
  onPress,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const { getText } = useLocale();
  const [isConfirming, setIsConfirming] = useModalState(false);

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
            variant={confirmVariant}
            isDisabled={buttonProps.isDisabled}
            onPress={confirmAction}
          />
        </ActionSheet>
      )}
    </>
  );
}
