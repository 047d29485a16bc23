/** The filters of a view that are in use, as the server takes them. */
export const queryOf = (view) =>
  Object.fromEntries(
    Object.entries(view)
      .filter(([, chosen]) => Array.isArray(chosen) && chosen.length > 0)
      .map(([name, chosen]) => [
        name,
        chosen
          .map((each) => each.id ?? each)
          .sort()
          .join(),
      ]),
  );
