// The entry point of the worker thread. The module registers its own message handler.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
