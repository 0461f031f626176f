export const entry = (start, end, fields = {}) => ({
  id: `${fields.technicianId ?? 'anna'} ${start}`,
  technicianId: 'anna',
  start,
  end,
  breakMin: 0,
  rate: 100,
  ...fields,
});

export const BEN = { technicianId: 'ben' };
