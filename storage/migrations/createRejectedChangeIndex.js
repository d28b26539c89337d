export const CREATE_REJECTED_CHANGE_INDEX = `
CREATE INDEX rejectedChangesBySequence ON pendingChanges (sequence) WHERE rejectionMessage IS NOT NULL;
`;
