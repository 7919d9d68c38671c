import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AppErrorCode, getErrorCode} from '../../models/app-error';

interface AsyncAction {
  /** Never rejects: a failure sets `errorMessage`. */
  runAction(action: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  errorMessage: string | undefined;
}

/** Tracks a store action's progress and translates its failure. */
export function useAsyncAction(): AsyncAction {
  const {t} = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode>();
  const runAction = useCallback(async (action: () => Promise<unknown>) => {
    setIsBusy(true);
    setErrorCode(undefined);
    try {
      await action();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      setIsBusy(false);
    }
  }, []);
  return {
    runAction,
    isBusy,
    errorMessage: errorCode && t(`errors.${errorCode}`),
  };
}
