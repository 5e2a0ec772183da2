body {
  margin: 0;
  background: #f1f3f5;
}

#frame {
  position: absolute;
  inset: 0;
  overflow: auto;
}

.pdfViewer {
  --page-border: 1px solid #e5e7eb;
  --page-margin: 16px auto;
}

#frame.picture {
  display: flex;
}

.picture img {
  flex: none;
  margin: auto;
  background: #ffffff;
}
