/** The app's wording with plain spaces and hyphens, so that it can be searched as it is typed. */
export const plainText = (text: string) => text.replace(/\u00a0/g, ' ').replace(/[−–]/g, '-');
