/**
 * Keeps a part of the graph connected only while it is in use, so that it otherwise costs no CPU.
 * `createBranch(...values)` connects the part and returns { update(...values), disconnect() }.
 */
export function createOptionalBranch(createBranch) {
  let branch = null;
  let removalTimer = null;

  function cancelRemoval() {
    clearTimeout(removalTimer);
    removalTimer = null;
  }

  function removeBranch() {
    cancelRemoval();
    branch?.disconnect();
    branch = null;
  }

  return {
    remove: removeBranch,

    activate(...values) {
      cancelRemoval();
      branch ??= createBranch(...values);
      branch.update(...values);
    },

    /** Applies the `values` that silence the branch, and removes it after `tailSeconds`. */
    deactivate(tailSeconds, ...values) {
      if (branch && removalTimer === null) {
        branch.update(...values);
        removalTimer = setTimeout(removeBranch, tailSeconds * 1000);
      }
    },
  };
}
