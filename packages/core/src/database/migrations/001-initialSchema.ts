export const INITIAL_SCHEMA = [
  `CREATE TABLE Layout (
    id TEXT PRIMARY KEY CHECK (id = 'layout'),
    name TEXT NOT NULL,
    scale TEXT NOT NULL,
    gauge TEXT NOT NULL,
    widthCm REAL CHECK (widthCm >= 0),
    lengthCm REAL CHECK (lengthCm >= 0),
    era TEXT,
    notes TEXT
  ) STRICT`,

  `CREATE TABLE ImportBatch (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    target TEXT NOT NULL CHECK (target IN ('inventory', 'locomotives', 'cars', 'locations')),
    createdAt TEXT NOT NULL,
    rowCount INTEGER NOT NULL CHECK (rowCount >= 0),
    undone INTEGER NOT NULL CHECK (undone IN (0, 1))
  ) STRICT`,

  `CREATE TABLE Category (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    nameKey TEXT NOT NULL UNIQUE,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE Locomotive (
    id TEXT PRIMARY KEY,
    roadName TEXT NOT NULL,
    roadNumber TEXT NOT NULL CHECK (roadNumber <> ''),
    model TEXT NOT NULL CHECK (model <> ''),
    manufacturer TEXT NOT NULL,
    buildYear INTEGER CHECK (buildYear >= 1800),
    horsepower INTEGER CHECK (horsepower BETWEEN 0 AND 20000),
    control TEXT NOT NULL CHECK (control IN ('DCC', 'DC')),
    dccAddress INTEGER CHECK (dccAddress BETWEEN 1 AND 10239),
    isLongAddress INTEGER NOT NULL CHECK (isLongAddress IN (0, 1)),
    decoder TEXT,
    hasSound INTEGER NOT NULL CHECK (hasSound IN (0, 1)),
    availability TEXT NOT NULL CHECK (availability IN ('Available', 'InShop', 'Stored', 'Retired')),
    couplerOk INTEGER NOT NULL CHECK (couplerOk IN (0, 1)),
    storageLocation TEXT,
    storageBox TEXT,
    storageShelf TEXT,
    f0Label TEXT NOT NULL,
    f0Latching INTEGER NOT NULL CHECK (f0Latching IN (0, 1)),
    importBatchId TEXT REFERENCES ImportBatch (id),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    numberSortKey TEXT NOT NULL,
    modelSortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT,
    CHECK ((control = 'DCC') = (dccAddress IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX Locomotive_sortKey ON Locomotive (sortKey, id)',
  'CREATE INDEX Locomotive_address ON Locomotive (dccAddress, isLongAddress)',
  'CREATE INDEX Locomotive_importBatchId ON Locomotive (importBatchId)',

  `CREATE TABLE FunctionKey (
    id TEXT NOT NULL UNIQUE,
    locomotiveId TEXT NOT NULL REFERENCES Locomotive (id) ON DELETE CASCADE,
    "key" INTEGER NOT NULL CHECK ("key" BETWEEN 1 AND 28),
    label TEXT NOT NULL,
    latching INTEGER NOT NULL CHECK (latching IN (0, 1)),
    PRIMARY KEY (locomotiveId, "key")
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE RollingStock (
    id TEXT PRIMARY KEY,
    reportingMark TEXT NOT NULL CHECK (reportingMark <> ''),
    number TEXT NOT NULL CHECK (number <> ''),
    carType TEXT NOT NULL,
    model TEXT,
    emptyWeight REAL CHECK (emptyWeight >= 0),
    loadedWeight REAL CHECK (loadedWeight >= 0),
    weightUnit TEXT NOT NULL CHECK (weightUnit IN ('g', 'oz')),
    lengthScaleFeet REAL CHECK (lengthScaleFeet >= 0),
    buildYear INTEGER CHECK (buildYear >= 1800),
    capacity REAL CHECK (capacity >= 0),
    capacityUnit TEXT,
    loads TEXT NOT NULL CHECK (json_type(loads) = 'array'),
    storageLocation TEXT,
    importBatchId TEXT REFERENCES ImportBatch (id),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT
  ) STRICT`,
  'CREATE INDEX RollingStock_sortKey ON RollingStock (sortKey, id, searchText)',
  'CREATE INDEX RollingStock_importBatchId ON RollingStock (importBatchId)',

  `CREATE TABLE Location (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    importBatchId TEXT REFERENCES ImportBatch (id),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT
  ) STRICT`,
  'CREATE INDEX Location_sortKey ON Location (sortKey, id)',

  `CREATE TABLE Track (
    id TEXT PRIMARY KEY,
    locationId TEXT NOT NULL REFERENCES Location (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    type TEXT NOT NULL CHECK (type IN ('Main', 'Siding', 'Spur', 'Yard', 'Staging')),
    lengthCm REAL CHECK (lengthCm >= 0),
    turnouts INTEGER NOT NULL CHECK (turnouts >= 0),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    UNIQUE (locationId, id)
  ) STRICT`,

  `CREATE TABLE Fixture (
    id TEXT PRIMARY KEY,
    locationId TEXT NOT NULL REFERENCES Location (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('Structure', 'Device')),
    name TEXT NOT NULL CHECK (name <> ''),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT
  ) STRICT`,
  'CREATE INDEX Fixture_locationId ON Fixture (locationId, kind)',

  // The composite foreign keys keep each track within its location.
  `CREATE TABLE Job (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    startLocationId TEXT NOT NULL REFERENCES Location (id),
    startTrackId TEXT,
    endLocationId TEXT NOT NULL REFERENCES Location (id),
    endTrackId TEXT,
    status TEXT NOT NULL CHECK (status IN ('Draft', 'Ready', 'Active', 'Done')),
    sortOrder INTEGER NOT NULL CHECK (sortOrder >= 0),
    startedAt TEXT,
    finishedAt TEXT,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    description TEXT,
    FOREIGN KEY (startLocationId, startTrackId) REFERENCES Track (locationId, id),
    FOREIGN KEY (endLocationId, endTrackId) REFERENCES Track (locationId, id)
  ) STRICT`,
  'CREATE INDEX Job_sortOrder ON Job (sortOrder, id)',
  'CREATE INDEX Job_start ON Job (startLocationId, startTrackId)',
  'CREATE INDEX Job_end ON Job (endLocationId, endTrackId)',

  `CREATE TABLE JobStep (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES Job (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    completedAt TEXT,
    text TEXT NOT NULL CHECK (text <> '')
  ) STRICT`,
  'CREATE INDEX JobStep_jobId ON JobStep (jobId, "order")',

  `CREATE TABLE JobLoco (
    jobId TEXT NOT NULL REFERENCES Job (id) ON DELETE CASCADE,
    locomotiveId TEXT NOT NULL REFERENCES Locomotive (id),
    PRIMARY KEY (jobId, locomotiveId)
  ) STRICT`,
  'CREATE INDEX JobLoco_locomotiveId ON JobLoco (locomotiveId)',

  `CREATE TABLE InventoryItem (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    categoryId TEXT REFERENCES Category (id) ON DELETE SET NULL,
    kind TEXT NOT NULL
      CHECK (kind IN ('RollingStock', 'Structure', 'Electronics', 'Tool', 'Scenery', 'Other')),
    quantity INTEGER NOT NULL CHECK (quantity >= 0),
    unitValue REAL CHECK (unitValue >= 0),
    storageLocation TEXT,
    reorderLevel INTEGER CHECK (reorderLevel >= 0),
    forSale INTEGER NOT NULL CHECK (forSale IN (0, 1)),
    askingPrice REAL CHECK (askingPrice >= 0),
    importBatchId TEXT REFERENCES ImportBatch (id),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT,
    CHECK (forSale = 0 OR askingPrice IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX InventoryItem_sortKey ON InventoryItem (sortKey, id, categoryId, searchText)',
  'CREATE INDEX InventoryItem_categoryId ON InventoryItem (categoryId)',
  'CREATE INDEX InventoryItem_importBatchId ON InventoryItem (importBatchId)',

  `CREATE TABLE Task (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    categoryId TEXT REFERENCES Category (id) ON DELETE SET NULL,
    priority TEXT NOT NULL CHECK (priority IN ('High', 'Medium', 'Low')),
    dueDate TEXT,
    startedAt TEXT,
    finishedAt TEXT,
    status TEXT NOT NULL CHECK (status IN ('Open', 'InProgress', 'Done')),
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX Task_categoryId ON Task (categoryId)',

  `CREATE TABLE Reference (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    type TEXT NOT NULL CHECK (type IN ('Manual', 'Wiring', 'Link', 'Other')),
    url TEXT,
    fileUri TEXT,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX Reference_sortKey ON Reference (sortKey, id)',

  `CREATE TABLE Photo (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('loco', 'car', 'item')),
    ownerId TEXT NOT NULL,
    fileUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    originalFileUri TEXT,
    rotation INTEGER NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
    straightenDeg REAL NOT NULL CHECK (straightenDeg BETWEEN -10 AND 10),
    sortOrder INTEGER NOT NULL CHECK (sortOrder >= 0)
  ) STRICT`,
  'CREATE INDEX Photo_owner ON Photo (ownerType, ownerId, sortOrder)',

  `CREATE TABLE ServiceEntry (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('loco', 'car')),
    ownerId TEXT NOT NULL,
    date TEXT NOT NULL,
    nextDueDate TEXT,
    text TEXT NOT NULL CHECK (text <> '')
  ) STRICT`,
  'CREATE INDEX ServiceEntry_owner ON ServiceEntry (ownerType, ownerId, date)',
  'CREATE INDEX ServiceEntry_nextDueDate ON ServiceEntry (nextDueDate)',

  `CREATE TABLE ColumnPref (
    tableKey TEXT NOT NULL,
    columnKey TEXT NOT NULL,
    width REAL NOT NULL CHECK (width > 0),
    PRIMARY KEY (tableKey, columnKey)
  ) STRICT`,

  // A foreign key cannot express a polymorphic owner, so triggers cascade these deletes.
  `CREATE TRIGGER Locomotive_delete AFTER DELETE ON Locomotive BEGIN
    DELETE FROM Photo WHERE ownerType = 'loco' AND ownerId = OLD.id;
    DELETE FROM ServiceEntry WHERE ownerType = 'loco' AND ownerId = OLD.id;
  END`,
  `CREATE TRIGGER RollingStock_delete AFTER DELETE ON RollingStock BEGIN
    DELETE FROM Photo WHERE ownerType = 'car' AND ownerId = OLD.id;
    DELETE FROM ServiceEntry WHERE ownerType = 'car' AND ownerId = OLD.id;
  END`,
  `CREATE TRIGGER InventoryItem_delete AFTER DELETE ON InventoryItem BEGIN
    DELETE FROM Photo WHERE ownerType = 'item' AND ownerId = OLD.id;
  END`,
];
