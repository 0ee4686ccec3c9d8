/** Gives a manifest element the child <tag …attributes>, in place of any of the same name. */
exports.putElement = (parent, tag, attributes) => {
  const others = (parent[tag] ?? []).filter(
    ({ $ }) => $["android:name"] !== attributes["android:name"],
  );
  parent[tag] = [...others, { $: attributes }];
};
