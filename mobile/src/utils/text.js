/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present so that a screen reader pauses between them. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');

export const countText = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
