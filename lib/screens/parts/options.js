/** Options for a segmented control, named by the strings under `group`. */
export const optionsOf = (t, group, values) =>
  values.map((value) => ({value, label: t(`screens.${group}.${value}`)}));

export const modeOptions = (t) => optionsOf(t, 'modes', ['full', 'mini']);
