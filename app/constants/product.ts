/** The non-consumable product, under the same id in both stores. */
export const PRO_PRODUCT_ID = 'ch.timesheetservicereport.pro';
