import {getI18n} from 'react-i18next';

import {showToast} from '../controls/toast';
import {announce} from '../device/system';

export const message = (key, values) => getI18n().t(`messages.${key}`, values);

export const messageOf = (error) =>
  getI18n().exists(`messages.problems.${error.code}`)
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
