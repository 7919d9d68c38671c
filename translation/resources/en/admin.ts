export const admin = {
  title: 'Scientist requests',
  loading: 'Loading requests…',
  approve: 'Approve',
  reject: 'Reject',
  approved: 'Approved. {{email}} will get an e-mail.',
  rejected: 'Rejected. {{email}} will get an e-mail.',
  empty: {
    title: 'No pending requests',
    message: 'People who ask for scientist access appear here.',
  },
  refresh: 'Check again',
};
