.record-details {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}

.record-details dd {
  font-weight: 600;
}

.record-table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  text-align: start;
}

.record-table th {
  font-weight: 600;
  text-align: start;
}

.record-table thead {
  color: var(--secondary-text);
  white-space: nowrap;
}

.record-table tr {
  break-inside: avoid;
}

.qr-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  gap: 12px;
}

.card.qr-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
}

.qr-code {
  flex: none;
  width: 128px;
  overflow: hidden;
  border-radius: 12px;
}

.qr-code svg {
  display: block;
}

.qr-text {
  display: grid;
  gap: 2px;
}

.qr-text h2 {
  font-size: 1.0625rem;
}

.qr-owner {
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.qr-owner,
.qr-details {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media print, (min-width: 900px) {
  .record-table :is(th, td) {
    padding: 12px;
  }

  .record-table tbody tr {
    border-top: 1px solid var(--outline);
  }

  .record-table td {
    overflow-wrap: break-word;
  }

  .record-table [data-column='date'],
  .record-table [data-column='validUntil'] {
    white-space: nowrap;
  }
}

@media screen and (min-width: 900px) {
  .record-table {
    border-radius: 16px;
    background: var(--surface);
    box-shadow: var(--shadow);
  }

  .record-table tr > :first-child {
    width: 30%;
    padding-left: 20px;
  }
}

/* On a phone each row is a card. */
@media screen and (max-width: 899.98px) {
  .record-table thead,
  .record-table .blank {
    display: none;
  }

  .record-table tbody {
    display: grid;
    gap: 12px;
  }

  .record-table tbody tr {
    display: grid;
    gap: 6px;
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
    box-shadow: var(--shadow);
  }

  .record-table tbody th {
    font-size: 1rem;
  }

  .record-table td:not(.blank) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    text-align: end;
  }

  .record-table td::before {
    flex: none;
    color: var(--secondary-text);
    content: attr(data-label);
  }
}

@media print {
  .record .card {
    padding: 0;
    border: 0;
  }

  .record-table {
    font-size: 0.8125rem;
  }

  .record-table :is(th, td) {
    padding: 6px 8px 6px 0;
  }

  .record-table tr > :first-child {
    width: 26%;
  }

  .record-table .chip {
    padding: 0;
    background: none;
  }

  body:has(.card-sheet) .site-header {
    display: none;
  }

  .card-sheet {
    padding-top: 0;
  }

  /* Ten cards fit on both A4 and Letter. */
  .qr-cards {
    grid-template-columns: 1fr 1fr;
    gap: 0;
  }

  .card.qr-card {
    height: 49mm;
    border: 1px dashed var(--secondary-text);
    border-radius: 0;
    margin: 0 -1px -1px 0;
  }

  .qr-code {
    width: 36mm;
    border-radius: 0;
  }
}
