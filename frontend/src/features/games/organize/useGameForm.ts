import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError, type FailureCode } from '@/api/errors';
import { useErrorMessage } from '@/api/useErrorMessage';

import { isStartInPast, type CompleteGameDraft, type DraftErrors, type GameDraft } from './gameDraft';

const SECTION_BY_ERROR_CODE: Partial<Record<FailureCode, keyof DraftErrors>> = {
  start_in_past: 'start',
  start_too_far: 'start',
  start_does_not_exist: 'start',
  not_found: 'field',
  field_private: 'field',
  max_players_too_low: 'maxPlayers',
};

export interface GameFormState {
  draft: GameDraft;
  errors: DraftErrors;
  isDirty: boolean;
  updateDraft: (change: Partial<GameDraft>) => void;
  /** Returns the draft if it can be sent, and shows its errors otherwise. */
  validateDraft: (options?: { isPastStartAllowed?: boolean }) => CompleteGameDraft | null;
  /** Shows a failed request beside the input that it concerns. */
  showFailure: (error: unknown) => void;
  resetDraft: () => void;
}

/** Holds the user's changes over `defaults`, so an untouched input follows defaults that load late. */
export function useGameForm(defaults: GameDraft): GameFormState {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [changes, setChanges] = useState<Partial<GameDraft>>({});
  const [errors, setErrors] = useState<DraftErrors>({});
  const draft = { ...defaults, ...changes };

  const updateDraft = useCallback((change: Partial<GameDraft>) => {
    setChanges((previous) => ({ ...previous, ...change }));
    if (change.localDate) setErrors((previous) => omit(previous, 'start'));
    if (change.field) setErrors((previous) => omit(previous, 'field'));
    if (change.maxPlayers) setErrors((previous) => omit(previous, 'maxPlayers'));
  }, []);

  const resetDraft = useCallback(() => {
    setChanges({});
    setErrors({});
  }, []);

  return {
    draft,
    errors,
    isDirty: !isEqual(draft, defaults),
    updateDraft,
    resetDraft,

    validateDraft({ isPastStartAllowed = false } = {}) {
      const { field } = draft;
      const isStartInvalid = !isPastStartAllowed && isStartInPast(draft, Date.now());
      setErrors({
        start: isStartInvalid ? t('organize.errors.startInPast') : undefined,
        field: field ? undefined : t('organize.errors.fieldRequired'),
      });
      if (!field || isStartInvalid) return null;
      // A retry must send what the user saw, even if the defaults change meanwhile.
      setChanges(draft);
      return { ...draft, field };
    },

    showFailure(error) {
      setErrors({ [SECTION_BY_ERROR_CODE[classifyError(error).code] ?? 'request']: getErrorMessage(error) });
    },
  };
}
