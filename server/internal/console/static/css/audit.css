.audit-filters {
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
}
