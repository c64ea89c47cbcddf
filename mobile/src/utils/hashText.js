/** A stable non-negative number for a string. The cache files ids by it, so it must not change. */
export const hashText = (text) => {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (hash * 31 + text.charCodeAt(i)) >>> 0;
  return hash;
};
