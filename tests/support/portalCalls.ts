export const QUOTE_CALLS = '/domestic/stock/';
export const PER_STOCK_CALLS = /\/api\/stock\/\w+\/integration|\/minute/;
