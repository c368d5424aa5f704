import i18next from 'i18next';

import {showToast} from '../controls/toast';
import {announce} from '../device/system';

export const message = (key, values) => i18next.t(`messages.${key}`, values);

export const messageOf = (error) =>
  i18next.exists(`messages.problems.${error.code}`)
    ? message(`problems.${error.code}`, error.details)
    : message('problems.unknown', {reason: error.message});

export const say = (key, values) => announce(message(key, values));

export const complain = (error) =>
  showToast({text: messageOf(error), isError: true});

/** Wraps an action so that its failure is shown. */
export const reporting =
  (action) =>
  (...values) =>
    action(...values).catch(complain);
