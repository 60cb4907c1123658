export default {
  'GET /barcodes/{code}': { productId: 'paracetamol', packId: 'twenty' },
};
