export const PRODUCT_TABLES = `
  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    model TEXT,
    serial TEXT,
    room TEXT,
    purchaseDate TEXT,
    warrantyMonths INTEGER CHECK (warrantyMonths BETWEEN 0 AND 120),
    notes TEXT,
    photoPath TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    fileType TEXT NOT NULL CHECK (fileType IN ('image', 'pdf')),
    filePath TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX receiptsByProduct ON receipts (productId);
`;
